import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/common/AppText';
import { useLayout } from '@/src/context/LayoutContext';
import { useAccent, useActions, useAppState } from '@/src/context/RuntimeContext';
import { useServices } from '@/src/context/ServicesContext';
import { countCodePoints, limitLabelDraft, MAX_LABEL_LENGTH } from '@/src/lib/label';
import { DEFAULT_RUN_TIMERS, type RunTimerId } from '@/src/lib/records';
import { COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/sizes';
import { TEXT_STYLES } from '@/src/theme/typography';

interface LabelFieldProps {
  id: RunTimerId;
  /** offsetY is the field's position in its parent while it has focus, and undefined after. */
  onFocusChange(offsetY: number | undefined): void;
}

/** Saves on every keystroke. The field keeps the draft, which may be blank or end in a space. */
export function LabelField({ id, onFocusChange }: LabelFieldProps): ReactElement {
  const { SheetTextInput } = useServices();
  const { textScale } = useLayout();
  const accent = useAccent();
  const actions = useActions();
  const savedLabel = useAppState((state) => state.runTimers[id].label);
  const [draft, setDraft] = useState(savedLabel);
  const [isFocused, setIsFocused] = useState(false);
  const offsetYRef = useRef(0);

  function handleChangeText(typedText: string): void {
    setDraft(limitLabelDraft(typedText));
    actions.setRunTimerLabel(id, typedText);
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus ? offsetYRef.current : undefined);
  }

  return (
    <View
      style={[styles.field, isFocused && { borderColor: accent.color }]}
      onLayout={(event) => {
        offsetYRef.current = event.nativeEvent.layout.y;
      }}
    >
      <AppText aria-hidden variant="button" color={accent.color}>
        {id}
      </AppText>
      <SheetTextInput
        aria-label={`Name of timer ${id}`}
        value={draft}
        placeholder={DEFAULT_RUN_TIMERS[id].label}
        placeholderTextColor={COLORS.secondaryText}
        selectionColor={accent.color}
        keyboardAppearance="dark"
        returnKeyType="done"
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        allowFontScaling={false}
        onChangeText={handleChangeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[styles.input, { fontSize: TEXT_STYLES.body.fontSize * textScale }]}
      />
      <AppText variant="caption" color={COLORS.secondaryText}>
        {countCodePoints(draft.trimStart())}/{MAX_LABEL_LENGTH}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderColor: COLORS.controlBorder,
    borderRadius: RADII.medium,
    backgroundColor: COLORS.control,
  },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: COLORS.text,
  },
});
