import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { Card, RowGroup } from '../../ui/Card';
import { GlassTrio } from '../../ui/drawings/GlassTrio';
import { ListRow } from '../../ui/ListRow';
import { NavigationBar } from '../../ui/NavigationBar';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { FormSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { CREDITS } from './credits';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <NavigationBar title="About" />
      <ScrollContent>
        <GlassTrio />
        <View>
          <Text variant="title" align="center">
            Private Wine Journal
          </Text>
          <Text variant="callout" color="textSecondary" align="center">
            Version {version}
          </Text>
        </View>
        <RowGroup>
          <ListRow
            icon={EyeOff}
            title="No account, no tracking, no ads"
            subtitle="Nobody sees what you drink."
          />
          <ListRow
            icon={Smartphone}
            title="Your journal stays with you"
            subtitle="On this iPhone, and in iCloud if you sync."
          />
          <ListRow
            icon={ScanText}
            title="Menus are read on this iPhone"
            subtitle="Scanning and matching work offline."
          />
        </RowGroup>
        <FormSection title="Credits">
          <Card>
            {CREDITS.map((credit) => (
              <Text key={credit} variant="caption" color="textSecondary" selectable>
                {credit}
              </Text>
            ))}
          </Card>
        </FormSection>
      </ScrollContent>
    </Screen>
  );
}
