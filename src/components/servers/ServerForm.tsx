import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect} from 'react';
import {Controller, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Schemas} from '../../api/types';
import {
  findServerByAddress,
  getBaseUrl,
  HTTPS_PORT,
  MAX_SERVER_NAME_LENGTH,
  resolveServerAddress,
  serverFormSchema,
  type ServerAddress,
  type ServerFormValues,
  type ServerProfile,
} from '../../domain/serverProfile';
import {useIsLargeText, useIsShortWindow} from '../../hooks/useLayout';
import {useConnectionTest} from '../../queries/signIn';
import {useServices} from '../../services/services';
import {useServersStore} from '../../stores';
import {MAX_FONT_SCALE, spacing} from '../../theme';
import {
  Banner,
  Button,
  FormTextField,
  SwitchField,
  UnsavedInputWarning,
} from '../common';
import {ConnectionTestResult} from './ConnectionTestResult';

/** Fits five digits. */
const PORT_TEXT_WIDTH = 52;
const PORT_PADDING = 32;

export type ServerDetails = ServerAddress &
  Schemas['ServerInfo'] & {name: string};

type Props = {
  server: ServerProfile | undefined;
  isSignedIn: boolean;
  /** The input that `onChangeDraft` last reported. */
  draft?: ServerFormValues;
  onChangeDraft?: (draft: ServerFormValues) => void;
  onSave: (details: ServerDetails) => void;
};

/** A new or changed address must pass the connection test before it can be saved. */
export function ServerForm({
  server,
  isSignedIn,
  draft,
  onChangeDraft,
  onSave,
}: Props) {
  const {t} = useTranslation();
  const {isCleartextAllowed} = useServices().deviceInfo;
  const isShort = useIsShortWindow();
  const isAddressStacked = useIsLargeText() && !isShort;
  const {fontScale} = useWindowDimensions();
  const minPortWidth =
    PORT_PADDING + PORT_TEXT_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const connectionTest = useConnectionTest();
  const {control, handleSubmit, setFocus, setValue, subscribe} =
    useForm<ServerFormValues>({
      resolver: yupResolver(serverFormSchema),
      defaultValues: draft ?? {
        name: server?.name ?? '',
        host: server?.host ?? '',
        port: String(server?.port ?? HTTPS_PORT),
        useTls: server?.useTls ?? true,
      },
    });
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => onChangeDraft?.(values),
      }),
    [subscribe, onChangeDraft],
  );

  const address = useWatch({
    control,
    compute: values => resolveServerAddress(values, isCleartextAllowed),
  });
  const isSavedAddress =
    server !== undefined && getBaseUrl(server) === getBaseUrl(address);
  const duplicateServer = useServersStore(({servers}) =>
    isSavedAddress ? undefined : findServerByAddress(servers, address),
  );
  const currentTest =
    connectionTest.variables &&
    getBaseUrl(connectionTest.variables) === getBaseUrl(address)
      ? connectionTest
      : undefined;
  const serverInfo = currentTest?.data ?? (isSavedAddress ? server : undefined);

  const submitForm = handleSubmit(({name}) => {
    if (duplicateServer) {
      return;
    }
    if (serverInfo) {
      onSave({
        name,
        ...address,
        version: serverInfo.version,
        modules: serverInfo.modules,
      });
      return;
    }
    // Splits a pasted URL into the host, port and TLS fields.
    setValue('host', address.host);
    setValue('port', String(address.port));
    setValue('useTls', address.useTls);
    Keyboard.dismiss();
    connectionTest.mutate(address);
  });

  return (
    <>
      <View style={isShort ? styles.fieldRow : styles.fieldColumn}>
        <FormTextField
          control={control}
          name="name"
          label={t('servers.name')}
          placeholder={t('servers.namePlaceholder')}
          maxLength={MAX_SERVER_NAME_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('host')}
          style={isShort && styles.name}
        />
        <View
          style={[
            isAddressStacked ? styles.fieldColumn : styles.fieldRow,
            isShort && styles.address,
          ]}
        >
          <FormTextField
            control={control}
            name="host"
            label={t('servers.host')}
            placeholder={t('servers.hostPlaceholder')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
            style={!isAddressStacked && styles.host}
          />
          <FormTextField
            control={control}
            name="port"
            label={t('servers.port')}
            inputMode="numeric"
            maxLength={5}
            style={!isAddressStacked && [styles.port, {minWidth: minPortWidth}]}
          />
        </View>
      </View>
      {isCleartextAllowed && (
        <Controller
          control={control}
          name="useTls"
          render={({field}) => (
            <SwitchField
              label={t('servers.useTls')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <ConnectionTestResult
        serverInfo={currentTest?.data}
        error={currentTest?.error}
      />
      {duplicateServer && (
        <Banner
          tone="warning"
          title={t('servers.duplicate', {name: duplicateServer.name})}
        />
      )}
      {isSignedIn && !isSavedAddress && !duplicateServer && (
        <>
          <Banner tone="warning" title={t('servers.addressChangeWarning')} />
          <UnsavedInputWarning />
        </>
      )}
      <Button
        label={t(serverInfo ? 'servers.save' : 'servers.test')}
        isBusy={!isSavedAddress && currentTest?.isPending}
        isDisabled={duplicateServer !== undefined}
        onPress={submitForm}
      />
      {isSavedAddress && (
        <Button
          variant="secondary"
          label={t('servers.test')}
          isBusy={currentTest?.isPending}
          onPress={() => connectionTest.mutate(address)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fieldColumn: {gap: spacing.lg},
  fieldRow: {flexDirection: 'row', gap: 10},
  name: {flex: 2},
  address: {flex: 3},
  host: {flex: 3},
  port: {flex: 1},
});
