import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import BookOpen from 'lucide-react-native/icons/book-open';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Images from 'lucide-react-native/icons/images';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { getBackupContents } from '../../../backup/getBackupContents';
import {
  MIN_PASSWORD_LENGTH,
  passwordFormSchema,
  type PasswordForm,
} from '../../../backup/passwordForm';
import { useJournal } from '../../../store/hooks/useJournal';
import { BottomBar } from '../../../ui/BottomBar';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { formatCount } from '../../../ui/format/formatText';
import type { InputRowProps } from '../../../ui/InputRow';
import { ListRow, SwitchRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { ScrollContent } from '../../../ui/ScrollContent';
import { FormSection } from '../../../ui/Section';
import { BackupCard } from '../BackupCard';
import { PasswordRow } from '../PasswordRow';

const UNPROTECTED_FOOTER = 'Without a password, anyone who has the file can read your journal.';

interface ExportFormProps {
  /** The password of a cancelled export. */
  initialPassword: string | undefined;
  onSubmit: (password: string | undefined) => void;
}

export function ExportForm({ initialPassword = '', onSubmit }: ExportFormProps): ReactElement {
  const journal = useJournal();
  const [contents] = useState(() => getBackupContents(journal));
  const { control, handleSubmit, setFocus, setValue } = useForm<PasswordForm>({
    defaultValues: {
      isProtected: initialPassword !== '',
      password: initialPassword,
      repeatedPassword: initialPassword,
    },
    resolver: standardSchemaResolver(passwordFormSchema),
  });
  const isProtected = useWatch({ control, name: 'isProtected' });
  const submitForm = handleSubmit((form) => onSubmit(form.isProtected ? form.password : undefined));

  function renderField(name: 'password' | 'repeatedPassword', props: InputRowProps): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        // An edit to either field can resolve a mismatch.
        rules={{ deps: 'repeatedPassword' }}
        render={({ field, fieldState }) => (
          <PasswordRow
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            errorMessage={fieldState.error?.message}
            submitBehavior="submit"
            {...props}
          />
        )}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <BackupCard title="Your whole journal, in one file you keep." contents={contents} />
        {contents.missingPhotoCount > 0 && (
          <Notice
            icon={CloudDownload}
            title={`${formatCount(contents.missingPhotoCount, 'photo hasn’t', 'photos haven’t')} arrived from iCloud yet`}
            message="You can back up everything else now, and export again once syncing has finished."
          />
        )}
        <FormSection footer={isProtected ? undefined : UNPROTECTED_FOOTER}>
          <RowGroup>
            <SwitchRow
              icon={Lock}
              title="Protect with a password"
              value={isProtected}
              onChange={(value) => setValue('isProtected', value)}
            />
          </RowGroup>
        </FormSection>
        {isProtected && (
          <>
            <Notice
              icon={KeyRound}
              title="This password can’t be recovered"
              message="If you forget it, nobody can open the backup. Keep it somewhere safe."
            />
            <RowGroup>
              {renderField('password', {
                label: 'Password',
                placeholder: `At least ${MIN_PASSWORD_LENGTH} characters`,
                returnKeyType: 'next',
                onSubmitEditing: () => setFocus('repeatedPassword'),
              })}
              {renderField('repeatedPassword', {
                label: 'Repeat password',
                placeholder: 'Type it again',
                returnKeyType: 'go',
                onSubmitEditing: () => void submitForm(),
              })}
            </RowGroup>
          </>
        )}
        <FormSection
          title="What’s included"
          footer="Recently Deleted, scans and settings aren’t included."
        >
          <RowGroup>
            <ListRow icon={BookOpen} title="Moments, notes and ratings" />
            <ListRow icon={Images} title="Photos" />
            <ListRow icon={Tag} title="Tags, people and presets" />
          </RowGroup>
        </FormSection>
      </ScrollContent>
      <BottomBar>
        <Button label="Create backup" onPress={() => void submitForm()} />
      </BottomBar>
    </>
  );
}
