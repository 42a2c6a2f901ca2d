import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { RADII } from '@/theme/tokens';

import { useInputFrameStyle } from './Field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const frameStyle = useInputFrameStyle({});
  return (
    <View style={[frameStyle, styles.frame]}>
      <Icon icon={Search} size={18} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} style={styles.clear} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, borderRadius: RADII.capsule },
  input: { flex: 1, alignSelf: 'stretch' },
  clear: { marginRight: -12, backgroundColor: 'transparent' },
});
