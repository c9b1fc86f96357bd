import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountdownCard } from '@/src/components/countdown/CountdownCard';
import { CountdownControls } from '@/src/components/countdown/CountdownControls';
import { UnitButton } from '@/src/components/countdown/UnitButton';
import { UnitHint } from '@/src/components/countdown/UnitHint';
import { Page } from '@/src/components/pager/Page';
import { PageBody } from '@/src/components/pager/PageBody';
import { useLayout } from '@/src/context/LayoutContext';
import type { TimerSource } from '@/src/lib/timerSource';
import { UNITS } from '@/src/lib/units';

const SOURCES: TimerSource[] = ['tod', 'countdown'];

export function CountdownScreen(): ReactElement {
  const { gap, isSideBySide, density } = useLayout();
  return (
    <Page name="countdown" sources={SOURCES}>
      <PageBody
        display={<CountdownCard />}
        controls={
          <>
            <View
              style={[density !== 'large' && styles.row, { gap }, isSideBySide && styles.stretched]}
            >
              {UNITS.map((unit) => (
                <UnitButton key={unit} unit={unit} />
              ))}
            </View>
            <UnitHint />
            <CountdownControls />
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stretched: { flexGrow: 1 },
});
