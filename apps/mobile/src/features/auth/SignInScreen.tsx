import { logInSchema } from '@project-documentation/domain';
import { describeErrorCode } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n/use-language';
import type { AuthScreenProps } from '../../navigation/params';
import { useSessionState, useSettings } from '../../runtime/hooks';
import { useRuntime } from '../../runtime/runtime-context';
import {
  Banner,
  Button,
  FormScreen,
  LinkButton,
  Panel,
  Section,
  Stack,
  SubmitButton,
  Text,
  useSchemaForm,
} from '../../ui';
import { AppMark } from './AppMark';
import { EmailField, PasswordField } from './CredentialFields';
import { ServerAddressRow } from './ServerAddressRow';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const language = useLanguage();
  const { top } = useSafeAreaInsets();
  const { session, settings } = useRuntime();
  const { serverUrl } = useSettings();
  const { lastEmail, wasRevoked } = useSessionState();
  const form = useSchemaForm({
    schema: logInSchema,
    defaultValues: { email: lastEmail ?? '', password: '' },
    inputByErrorCode: { invalid_credentials: 'password' },
    onSubmit: (credentials) => session.logIn(credentials),
  });

  return (
    <Stack fill style={{ paddingTop: top }}>
      <FormScreen>
        <View style={styles.content}>
          <Stack gap="sm" padding="lg" style={styles.introduction}>
            <AppMark size={56} />
            <Text role="heading" variant="title">
              {t('common:appName')}
            </Text>
            <Text color="textMuted">{t('tagline')}</Text>
          </Stack>
          <Section>
            {wasRevoked && <Banner tone="warning" message={describeErrorCode('invalid_refresh_token', language)} />}
            <Panel>
              <EmailField
                form={form}
                name="email"
                returnKeyType="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <View>
                <PasswordField form={form} name="password" returnKeyType="go" />
                <LinkButton
                  label={t('forgotPassword')}
                  onPress={() => navigation.navigate('SignInCode', { email: form.getValues('email') })}
                />
              </View>
              <Stack gap="sm">
                <SubmitButton form={form} label={t('signIn')} />
                <Button label={t('signUp')} variant="secondary" onPress={() => navigation.navigate('SignUp')} />
              </Stack>
            </Panel>
            <ServerAddressRow value={serverUrl} onChange={(value) => settings.update({ serverUrl: value })} />
          </Section>
        </View>
      </FormScreen>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  introduction: { paddingBottom: 0 },
});
