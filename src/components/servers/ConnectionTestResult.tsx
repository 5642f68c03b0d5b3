import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {Schemas} from '../../api/types';
import {listUsableModules} from '../../domain/capabilities';
import {Banner} from '../common';

type Props = {serverInfo: Schemas['ServerInfo'] | undefined; error: unknown};

export function ConnectionTestResult({serverInfo, error}: Props) {
  const {t} = useTranslation();
  if (serverInfo) {
    const moduleNames = listUsableModules(serverInfo)
      .map(moduleName => t(`servers.moduleNames.${moduleName}`))
      .join(', ');
    return (
      <Banner
        tone="secure"
        title={t('servers.connected', {version: serverInfo.version})}
        message={
          moduleNames
            ? t('servers.modules', {moduleNames})
            : t('servers.noModules')
        }
      />
    );
  }
  return error ? (
    <Banner
      tone="critical"
      {...t(`servers.failures.${classifyFailure(error)}`, {
        returnObjects: true,
      })}
    />
  ) : null;
}

function classifyFailure(error: unknown) {
  if (hasErrorCode(error, 'TIMEOUT')) {
    return 'timeout';
  }
  return hasErrorCode(error, 'NETWORK_ERROR') ? 'unreachable' : 'notLintel';
}
