import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AlertKind } from '../../../domain/settings';
import { setAlertEnabled } from '../../../state/settings';
import { spacing } from '../../../theme/layout';
import { useExampleControls } from '../../app/example-context';
import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useShowToast } from '../../components/ToastProvider';
import { useApp, useAppState } from '../../hooks/use-app';
import { useSave } from '../../hooks/use-save';
import { NearCloseOutSetting } from './NearCloseOutSetting';
import { useNotificationPermission } from './use-notification-permission';

export function AlertsSection() {
  const app = useApp();
  const { leaveExample } = useExampleControls();
  const showToast = useShowToast();
  const { save } = useSave();
  const isAlertEnabled = useAppState((state) => state.data.settings.isAlertEnabled);
  const { hasPermission, setHasPermission, openPermissionSettings } = useNotificationPermission();
  const [wasRefused, setWasRefused] = useState(false);
  const isAnyEnabled = Object.values(isAlertEnabled).includes(true);
  const isBlocked = hasPermission === false && (wasRefused || isAnyEnabled);

  function toggleAlert(kind: AlertKind, isEnabled: boolean): void {
    if (app.isExample) {
      const action = { label: 'Connect to save', onPress: () => leaveExample('connect') };
      showToast({ message: 'The example sends no alerts.', action });
      return;
    }
    save(
      () => setAlertEnabled(app, kind, isEnabled),
      (result) => {
        setWasRefused(result === 'permissionRefused');
        if (isEnabled) setHasPermission(result === 'saved');
      },
    );
  }

  function openSettings(): void {
    openPermissionSettings().catch(() =>
      showToast({ message: 'Couldn’t open Settings. Open it from your home screen.' }),
    );
  }

  const renderSwitch = (kind: AlertKind, label: string) => (
    <SwitchRow
      label={label}
      value={isAlertEnabled[kind]}
      onChange={(isEnabled) => toggleAlert(kind, isEnabled)}
    />
  );

  return (
    <View>
      <SectionHeader
        title="Alerts"
        subtitle="Checked only while the app is open. A closed app can’t warn you."
      />
      {isBlocked && (
        <View style={styles.banner}>
          <Banner
            status="warning"
            title="Notifications are blocked"
            message={
              wasRefused
                ? 'Allow them in your phone’s settings, then switch the alert on.'
                : 'No alert can show until you allow them.'
            }
            action={{ label: 'Open phone settings', onPress: openSettings }}
          />
        </View>
      )}
      {renderSwitch('marginCall', 'On margin call')}
      {renderSwitch('nearCloseOut', 'Near close-out')}
      {isAlertEnabled.nearCloseOut && <NearCloseOutSetting />}
      {renderSwitch('marginRateChange', 'Margin rate changes')}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: spacing.md } });
