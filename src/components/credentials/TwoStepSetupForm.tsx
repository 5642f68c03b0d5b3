import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import type {TwoStepSetup} from '../../api/account';
import {colors, spacing} from '../../theme';
import {AppText, Banner, Button, Panel, Section} from '../common';
import {CodeForm, type CodeFormProps} from './CodeForm';
import {QrCode} from './QrCode';
import {SecretText} from './SecretText';

export function TwoStepSetupForm({
  setup,
  ...formProps
}: CodeFormProps & {setup: TwoStepSetup}) {
  const {t} = useTranslation();
  const [isAppMissing, setIsAppMissing] = useState(false);

  function openAuthenticator() {
    setIsAppMissing(false);
    Linking.openURL(setup.uri).catch(() => setIsAppMissing(true));
  }

  return (
    <>
      <Section title={t('account.setup.addTitle')}>
        <Panel style={styles.panel}>
          <Button
            variant="secondary"
            icon="phone"
            label={t('account.setup.openApp')}
            onPress={openAuthenticator}
          />
          {isAppMissing && (
            <Banner
              tone="warning"
              {...t('account.setup.noApp', {returnObjects: true})}
            />
          )}
          <Instruction text={t('account.setup.scan')} />
          <QrCode rows={setup.qrCodeRows} label={t('account.setup.qrCode')} />
          <Instruction text={t('account.setup.key')} />
          <SecretText text={setup.key.replace(/.{4}(?!$)/g, '$& ')} isLarge />
        </Panel>
      </Section>
      <Section title={t('account.setup.recoveryTitle')}>
        <Panel style={styles.panel}>
          <Instruction text={t('account.setup.recovery')} />
          <SecretText text={setup.recoveryCodes.join('\n')} />
        </Panel>
      </Section>
      <Section title={t('account.setup.confirmTitle')}>
        <Panel style={styles.panel}>
          <CodeForm {...formProps} isSetup />
        </Panel>
      </Section>
    </>
  );
}

function Instruction({text}: {text: string}) {
  return (
    <AppText variant="secondary" color={colors.foregroundSecondary}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({panel: {gap: spacing.md}});
