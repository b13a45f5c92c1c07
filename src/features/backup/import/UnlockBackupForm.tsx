import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { layout } from '../../../ui/layout';
import { ScrollContent } from '../../../ui/ScrollContent';
import { FormSection } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { PasswordRow } from '../PasswordRow';

const INITIAL_FOOTER = 'Enter the password you chose when you made it.';
const RETRY_FOOTER =
  'Capitals and spaces count. Your journal hasn’t changed, and you can try as often as you like.';

interface UnlockBackupFormProps {
  fileName: string;
  isPasswordIncorrect: boolean;
  onSubmit: (password: string) => void;
}

export function UnlockBackupForm({
  fileName,
  isPasswordIncorrect,
  onSubmit,
}: UnlockBackupFormProps): ReactElement {
  const [password, setPassword] = useState('');
  return (
    <>
      <ScrollContent>
        {/* Compact, so that a small phone shows the field and its error above the keyboard. */}
        <View style={[layout.row, styles.introduction]}>
          <IconTile icon={FileLock} size={64} />
          <View style={layout.fill}>
            <Text variant="heading" accessibilityRole="header">
              This backup is locked
            </Text>
            <Text variant="callout" color="textSecondary" numberOfLines={2}>
              {fileName}
            </Text>
          </View>
        </View>
        <FormSection footer={isPasswordIncorrect ? RETRY_FOOTER : INITIAL_FOOTER}>
          <RowGroup>
            <PasswordRow
              label="Password"
              placeholder="Required"
              autoFocus
              enablesReturnKeyAutomatically
              returnKeyType="go"
              value={password}
              onChangeText={setPassword}
              onSubmitEditing={() => onSubmit(password)}
              errorMessage={
                isPasswordIncorrect && password === '' ? 'Incorrect password' : undefined
              }
            />
          </RowGroup>
        </FormSection>
      </ScrollContent>
      <BottomBar>
        <Button
          label="Open backup"
          isDisabled={password === ''}
          onPress={() => onSubmit(password)}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 16, paddingVertical: 8 },
});
