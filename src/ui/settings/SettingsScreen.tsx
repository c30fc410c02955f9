import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '@/core/dateDisplay';
import { DATE_FORMATS } from '@/core/expiry';
import { SCAN_MODES } from '@/core/photoRules';
import { useChangeSettings, useSettings } from '@/hooks/settings';
import { commonText, modeNames } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';
import { Card } from '@/ui/components/Card';
import { StorageFaultNotice } from '@/ui/components/Notice';
import { RadioList, SwitchRow } from '@/ui/components/OptionRows';
import { Page } from '@/ui/components/Page';
import { PageScroll, pageStyles } from '@/ui/components/PageScroll';
import { Segmented } from '@/ui/components/Segmented';
import { MutedText } from '@/ui/components/Typography';

import { DeleteAllData } from './DeleteAllData';
import { LastExport } from './LastExport';
import { PrivacyNote } from './PrivacyNote';

// Its day cannot be taken for a month.
const EXAMPLE_DAY = '2030-12-31';

const dateFormatOptions = DATE_FORMATS.map((value) => ({
  value,
  label: settingsText.dateFormats[value],
  hint: formatDay(EXAMPLE_DAY, value),
}));

export function SettingsScreen() {
  const settings = useSettings();
  const { mutate: change, error } = useChangeSettings();

  return (
    <Page title={commonText.tabs.settings}>
      {error && (
        <View style={pageStyles.column}>
          <StorageFaultNotice title={settingsText.notSaved} error={error} />
        </View>
      )}
      <PageScroll>
        <Card title={settingsText.defaultMode}>
          <Segmented
            label={settingsText.defaultMode}
            values={SCAN_MODES}
            names={modeNames}
            value={settings.defaultMode}
            onChange={(defaultMode) => change({ defaultMode })}
          />
          <MutedText variant="bodySmall">{settingsText.modeHints[settings.defaultMode]}</MutedText>
        </Card>
        <Card title={settingsText.dateFormat}>
          <RadioList
            label={settingsText.dateFormat}
            options={dateFormatOptions}
            value={settings.dateFormat}
            onChange={(dateFormat) => change({ dateFormat })}
          />
        </Card>
        <Card title={settingsText.exports}>
          <SwitchRow
            label={settingsText.keepImages}
            hint={settingsText.keepImagesHint}
            value={settings.keepImages}
            onChange={(keepImages) => change({ keepImages })}
          />
          <LastExport dateFormat={settings.dateFormat} />
        </Card>
        <PrivacyNote />
        <DeleteAllData />
        <MutedText variant="bodySmall" style={styles.version}>
          {settingsText.version(Constants.expoConfig?.version)}
        </MutedText>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
