import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PumpkinArtwork } from '@/components/illustrations/PumpkinArtwork';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Icon } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { ScreenHeader } from '@/navigation/ScreenHeader';

import { CREDIT_GROUPS, type Credit } from './credits';

function CreditRow({ title, attribution, url }: Credit): ReactElement {
  const openAction = useAsyncAction(() => openURL(url), 'Your phone could not open that page.');
  return (
    <Row
      role="link"
      title={title}
      subtitle={attribution}
      trailing={<Icon icon={ExternalLink} size={18} color="secondaryText" />}
      onPress={openAction.runAction}
    />
  );
}

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About" exitButton="back" />
      <ScrollBody>
        <View style={styles.hero}>
          <View style={styles.titles}>
            <Text variant="statement">Overtop</Text>
            <Text color="secondaryText">Version {Constants.expoConfig?.version}</Text>
          </View>
          <PumpkinArtwork width={120} activeTape="ssIn" />
        </View>
        {CREDIT_GROUPS.map(({ title, description, credits }) => (
          <Section key={title} title={title}>
            <Text color="secondaryText">{description}</Text>
            <List>
              {credits.map((credit) => (
                <CreditRow key={credit.url} {...credit} />
              ))}
            </List>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  titles: { flex: 1 },
});
