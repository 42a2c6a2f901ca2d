import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { createTime, splitTime, type LocalTime } from '@/lib/domain/wallClock';

import { formatClockTime, getClockOptions, MINUTE_OPTIONS } from './clockOptions';
import { NumberGrid } from './NumberGrid';

interface TimePickerProps {
  initialTime: LocalTime;
  onConfirm: (time: LocalTime) => void;
}

export function TimePicker({ initialTime, onConfirm }: TimePickerProps): ReactElement {
  const formatter = useFormatter();
  const [time, setTime] = useState(initialTime);
  const { hour, minute } = splitTime(time);
  const { hourOptions, periodOptions } = getClockOptions(hour, formatter);

  function setHour(newHour: number): void {
    setTime(createTime(newHour, minute));
  }

  function setMinute(newMinute: number): void {
    setTime(createTime(hour, newMinute));
  }

  return (
    <>
      <View style={styles.display}>
        <Text variant="statement" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
          {formatClockTime(time, formatter)}
        </Text>
        <IconButton icon={Minus} label="One minute earlier" onPress={() => setMinute(minute - 1)} />
        <IconButton icon={Plus} label="One minute later" onPress={() => setMinute(minute + 1)} />
      </View>
      {periodOptions && (
        <SegmentedControl label="Half of the day" options={periodOptions} value={hour} onChange={setHour} />
      )}
      <NumberGrid label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <NumberGrid label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
      <Button label="Set time" onPress={() => onConfirm(time)} />
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { flex: 1 },
});
