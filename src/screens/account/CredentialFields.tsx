import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { IconButton } from '@/components/ui/IconButton';

import { MIN_PASSWORD_LENGTH } from './credentialSchemas';

/** Password managers pair a password with the field whose hint is `username`. */
export function EmailField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="E-mail"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField(props: TextFieldProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.visibilityButton}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField(props: TextFieldProps): ReactElement {
  return (
    <PasswordField
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  visibilityButton: { marginRight: -10, backgroundColor: 'transparent' },
});
