import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { LETTERHEAD, MAX_DETAIL_LENGTH } from '../../presentation/words/export';
import { useSettings } from '../../state/hooks';
import { chooseLogo } from '../../state/logo-actions';
import { changeSettings } from '../../state/persistence';
import { Separated } from '../../ui/group';
import { Row } from '../../ui/row';
import { TextField } from '../../ui/text-field';
import { PALETTES, SPACE } from '../../ui/theme';
import { SettingChoice } from '../shared/setting-choice';

/** What every report of this device has in common, as rows of a group. */
export function Letterhead(): ReactElement {
  const { company, logo } = useSettings();
  return (
    <Separated>
      <TextField
        label={LETTERHEAD.company}
        maxLength={MAX_DETAIL_LENGTH}
        value={company}
        onChange={(text) => changeSettings({ company: text })}
      />
      <Row
        tone="tint"
        label={logo ? LETTERHEAD.changeLogo : LETTERHEAD.chooseLogo}
        trailing={
          logo && (
            <Image
              testID="logo"
              aria-hidden
              source={{ uri: logo }}
              resizeMode="contain"
              style={styles.logo}
            />
          )
        }
        onPress={() => void chooseLogo()}
      />
      {logo && (
        <Row tone="danger" label={LETTERHEAD.removeLogo} onPress={() => changeSettings({ logo: null })} />
      )}
      <SettingChoice label={LETTERHEAD.paper} name="paper" />
    </Separated>
  );
}

// On white in either theme, as it will be on paper.
const styles = StyleSheet.create({
  logo: { width: 112, height: 40, borderRadius: SPACE.xs, backgroundColor: PALETTES.light.group },
});
