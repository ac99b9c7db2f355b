import { buildRouteUrl } from '@project-documentation/api-client';
import { radii } from '@project-documentation/design-tokens';
import { ApiError, LIMITS, routes } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchAuthorizationHeaders } from '../../../api/fetch-authorization-headers';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerQuery } from '../../../api/use-server-query';
import { useLanguage } from '../../../i18n/use-language';
import { useDependencies } from '../../../runtime/hooks';
import { Button, Field, IconButton, Inline, useDialogs } from '../../../ui';

export function LogoField({ logoId }: { logoId: string | null }): ReactNode {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const { filePicker } = useDependencies();
  const sendRequest = useSendRequest();
  const { runAction } = useDialogs();
  const update = useMutation({
    mutationFn: (imageBase64: string | null) => {
      const body = { imageBase64 };
      if (routes.setCompanyLogo.body.safeParse(body).success) return sendRequest(routes.setCompanyLogo, { body });
      const limit = LIMITS.maxLogoBytes;
      throw new ApiError('file_too_large', `imageBase64 exceeds the limit of ${limit} bytes`, {
        parameters: { limit },
      });
    },
  });

  async function chooseLogo(): Promise<void> {
    const imageBase64 = await filePicker.pickImageBase64();
    if (imageBase64) update.mutate(imageBase64);
  }

  return (
    <Field
      label={t('company.logo')}
      hint={t('company.logoHint')}
      error={update.error ? describeError(update.error, language) : undefined}
    >
      {logoId && <LogoImage logoId={logoId} label={t('company.logo')} />}
      <Inline>
        <Button
          label={t('company.chooseLogo')}
          icon="image"
          variant="secondary"
          fill
          isLoading={update.isPending}
          onPress={() => runAction(chooseLogo)}
        />
        {logoId && (
          <IconButton
            icon="trash-2"
            color="danger"
            label={t('company.removeLogo')}
            onPress={() => update.mutate(null)}
          />
        )}
      </Inline>
    </Field>
  );
}

function LogoImage({ logoId, label }: { logoId: string; label: string }): ReactNode {
  const { data: source } = useServerQuery({
    key: ['logo', logoId],
    fetch: async (client) => ({
      uri: buildRouteUrl(client.baseUrl, routes.getCompanyLogo, { query: { logoId } }),
      headers: await fetchAuthorizationHeaders(client),
    }),
  });
  return <Image source={source} alt={label} contentFit="contain" cachePolicy="memory" style={styles.logo} />;
}

// Reports print the logo on white paper.
const styles = StyleSheet.create({ logo: { height: 96, borderRadius: radii.md, backgroundColor: 'white' } });
