import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextInput, type TextInputHandle } from '@/components/ui/TextInput';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { TapeDimension } from '@/lib/domain/estimate';
import { DIMENSION_LABELS } from '@/lib/format/pumpkinLabels';
import { MIN_TARGET_SIZE, PAGE_MARGIN } from '@/theme/tokens';
import { FONT_SIZES } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { Tape } from './Tape';
import type { TapeEntry } from './tapeEntries';

/** Fits six characters, such as "200.25". */
const INPUT_WIDTH_EM = 3.2;

interface TapeRowProps extends TapeEntry {
  dimension: TapeDimension;
  previousLengthIn: number | null;
  error: string | undefined;
  isActive: boolean;
  autoFocus: boolean;
  inputRef: Ref<TextInputHandle>;
  onActivate: (dimension: TapeDimension) => void;
  onChangeText: (dimension: TapeDimension, text: string) => void;
  onChangeLength: (dimension: TapeDimension, lengthIn: number) => void;
  /** Moves to the next row; the last row has none. */
  onSubmit?: () => void;
}

export const TapeRow = memo(function TapeRow({
  dimension,
  lengthIn,
  typedText,
  isTouched,
  previousLengthIn,
  error,
  isActive,
  autoFocus,
  inputRef,
  onActivate,
  onChangeText,
  onChangeLength,
  onSubmit,
}: TapeRowProps): ReactElement {
  const styles = useStyles();
  const { formatLength, formatLengthChange, formatLengthInput, lengthUnit } = useFormatter();
  const { name, abbreviation } = DIMENSION_LABELS[dimension];
  const isNarrow = useIsNarrowWindow();
  const titleVariant = isNarrow ? 'body' : 'value';
  const inputFontSize = isNarrow ? FONT_SIZES.headline : FONT_SIZES.statement;

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant={titleVariant} maxFontSizeMultiplier={1.3}>
            {name}{' '}
            <Text variant={titleVariant} maxFontSizeMultiplier={1.3} color="secondaryText" isInline>
              {abbreviation}
            </Text>
          </Text>
          {previousLengthIn !== null && (
            <Text variant="caption" color="secondaryText">
              Last {formatLength(previousLengthIn)} {lengthUnit}
              {isTouched && lengthIn !== null && (
                <>
                  {', '}
                  <Text variant="caption" color="accentText" isInline>
                    {formatLengthChange(lengthIn - previousLengthIn)}
                  </Text>
                </>
              )}
            </Text>
          )}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={`${name} (${abbreviation})`}
          value={typedText ?? (lengthIn === null ? '' : formatLengthInput(lengthIn))}
          placeholder="0"
          fontSize={inputFontSize}
          maxFontSizeMultiplier={1}
          inputMode="decimal"
          autoFocus={autoFocus}
          selectTextOnFocus
          returnKeyType={onSubmit ? 'next' : 'done'}
          submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
          onFocus={() => onActivate(dimension)}
          onChangeText={(text) => onChangeText(dimension, text)}
          onSubmitEditing={onSubmit}
          style={[styles.input, { width: inputFontSize * INPUT_WIDTH_EM }, !isTouched && styles.untouchedInput]}
        />
        <Text color="secondaryText" style={styles.unit}>
          {lengthUnit}
        </Text>
      </View>
      <Tape
        label={`${name} tape`}
        lengthIn={lengthIn}
        previousLengthIn={previousLengthIn}
        unit={lengthUnit}
        isActive={isActive}
        onChange={(draggedLengthIn) => {
          onActivate(dimension);
          onChangeLength(dimension, draggedLengthIn);
        }}
      />
      {error !== undefined && (
        <View style={styles.error}>
          <Notice tone="error" message={error} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    row: { marginHorizontal: -PAGE_MARGIN },
    heading: { flexDirection: 'row', alignItems: 'flex-end', gap: 4, paddingHorizontal: PAGE_MARGIN },
    titles: { flex: 1, paddingBottom: 4 },
    input: { height: MIN_TARGET_SIZE + 10, paddingRight: 2, textAlign: 'right' },
    untouchedInput: { color: colors.secondaryText },
    unit: { paddingBottom: 6 },
    error: { paddingHorizontal: PAGE_MARGIN, paddingTop: 8 },
  }),
);
