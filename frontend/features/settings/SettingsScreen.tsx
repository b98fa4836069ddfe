import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '@/components/Card';
import FormColumns from '@/components/FormColumns';
import FormScrollView from '@/components/FormScrollView';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import Section from '@/components/Section';
import UnitsControl from '@/components/UnitsControl';
import { useFormLayout } from '@/components/useFormLayout';
import type { ScreenProps } from '@/config/routes';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/context/LanguageContext';
import { useCurrentUser, useSessionActions } from '@/features/auth/session/hooks';
import { useLibraryExport } from '@/features/sharing/useLibraryExport';
import { LANGUAGE_NAMES } from '@/locales/languages';

import AccountSummary from './AccountSummary';
import ChangePasswordSheet from './ChangePasswordSheet';
import DeleteAccountDialog from './DeleteAccountDialog';
import LanguageSheet from './LanguageSheet';
import SignOutDialog from './SignOutDialog';

type ModalName = 'language' | 'changePassword' | 'signOut' | 'deleteAccount';

export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { maxWidth } = useFormLayout();
  const user = useCurrentUser();
  const { updatePreferences } = useSessionActions();
  const { exportLibrary, isExporting } = useLibraryExport();
  const [openModal, setOpenModal] = useState<ModalName | null>(null);
  const closeModal = (): void => setOpenModal(null);
  const chevron = <Icon name="chevron-forward" size={18} color="textSecondary" />;

  const preferencesSection = (
    <Section title={t('settings.preferences')}>
      <Card style={styles.card}>
        <ListRow
          icon="language"
          label={t('settings.language')}
          description={LANGUAGE_NAMES[language]}
          trailing={chevron}
          onPress={() => setOpenModal('language')}
        />
        <View style={styles.unitsRow}>
          <UnitsControl
            label={t('settings.defaultUnits')}
            value={user.units}
            onChange={(units) => updatePreferences({ units })}
          />
        </View>
      </Card>
    </Section>
  );

  const librarySection = (
    <Section title={t('courses.list.title')}>
      <Card style={styles.card}>
        <ListRow
          icon="download-outline"
          label={t('import.title')}
          trailing={chevron}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="archive-outline"
          label={t('settings.exportLibrary')}
          description={t('settings.exportLibraryDescription')}
          isDisabled={isExporting}
          onPress={exportLibrary}
        />
        <ListRow
          icon="trash-bin-outline"
          label={t('courses.deleted.title')}
          trailing={chevron}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </Card>
    </Section>
  );

  const accountSection = (
    <Section title={t('settings.account')}>
      <Card style={styles.card}>
        <AccountSummary />
        <ListRow
          icon="key-outline"
          label={t('settings.changePassword.title')}
          onPress={() => setOpenModal('changePassword')}
        />
        <ListRow
          icon="log-out-outline"
          label={t('settings.signOut.action')}
          onPress={() => setOpenModal('signOut')}
        />
        <ListRow
          icon="person-remove-outline"
          label={t('settings.deleteAccount.action')}
          isDestructive
          onPress={() => setOpenModal('deleteAccount')}
        />
      </Card>
    </Section>
  );

  return (
    <Screen maxWidth={maxWidth}>
      <ScreenHeader title={t('settings.title')} />
      <FormScrollView>
        <FormColumns
          left={
            <>
              {preferencesSection}
              {librarySection}
            </>
          }
          right={accountSection}
        />
      </FormScrollView>
      {openModal === 'language' && <LanguageSheet onClose={closeModal} />}
      {openModal === 'changePassword' && <ChangePasswordSheet onClose={closeModal} />}
      {openModal === 'signOut' && <SignOutDialog onClose={closeModal} />}
      {openModal === 'deleteAccount' && <DeleteAccountDialog onClose={closeModal} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  unitsRow: { padding: 6, paddingTop: SPACING.sm },
});
