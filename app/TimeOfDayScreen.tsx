import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ClockDisplay } from '@/src/components/clock/ClockDisplay';
import { TimerSummary } from '@/src/components/clock/TimerSummary';
import { Page } from '@/src/components/pager/Page';
import { PageBody } from '@/src/components/pager/PageBody';
import { ClockFormatToggle } from '@/src/components/settings/ClockFormatToggle';
import { useLayout } from '@/src/context/LayoutContext';
import { TIMER_SOURCES, type TimerSource } from '@/src/lib/timerSource';

const SOURCES: TimerSource[] = ['tod', ...TIMER_SOURCES];

export function TimeOfDayScreen(): ReactElement {
  const { gap, isSideBySide } = useLayout();
  return (
    <Page name="tod" sources={SOURCES}>
      <PageBody
        display={<ClockDisplay />}
        controls={
          <>
            <ClockFormatToggle style={!isSideBySide && [styles.toggle, { marginVertical: gap }]} />
            <TimerSummary />
          </>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center', width: 200 },
});
