import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { RootScreenProps } from '../../navigation/routes';
import { StorageFullError } from '../../services/errors';
import { Button } from '../../ui/Button';
import { NavigationBar } from '../../ui/NavigationBar';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { GUTTER } from '../../ui/theme';
import { describeWriteError } from '../../ui/writeErrors';
import { DetailFields } from './DetailFields';
import { DrinkCard } from './DrinkCard';
import { NoteField } from './NoteField';
import { PhotosField } from './PhotosField';
import { useCaptureForm } from './useCaptureForm';

function SaveErrorNotice({ error }: { error: unknown }): ReactElement {
  const nextStep =
    error instanceof StorageFullError ? 'Free up some space, then save again.' : 'Try again.';
  return (
    <View style={styles.notice}>
      <Notice
        tone="error"
        title={describeWriteError(error).title}
        message={`Everything you entered is still here. ${nextStep}`}
      />
    </View>
  );
}

export function CaptureScreen({ navigation, route }: RootScreenProps<'Capture'>): ReactElement {
  const { form, isNewMoment, status, submitForm } = useCaptureForm(route.params);
  const isEditing = status.kind === 'editing';
  return (
    <Screen>
      <NavigationBar
        title={isNewMoment ? 'Log a drink' : 'Edit moment'}
        leading={
          <Button label="Cancel" variant="plain" size="small" onPress={() => navigation.goBack()} />
        }
        trailing={
          <Button
            label="Save"
            size="small"
            isDisabled={!isEditing}
            onPress={() => void submitForm()}
          />
        }
      />
      {isEditing && status.saveError !== undefined && <SaveErrorNotice error={status.saveError} />}
      <FormProvider {...form}>
        <ScrollContent>
          <DrinkCard prefill={route.params?.prefill} />
          <PhotosField />
          <NoteField />
          <DetailFields />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: GUTTER, paddingBottom: 12 },
});
