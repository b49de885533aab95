import Bell from 'lucide-react-native/icons/bell';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { IconParagraph } from '../../components/IconParagraph';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const TOPICS = [
  {
    icon: Eye,
    title: 'It can’t trade',
    text: 'The app can sign in and read. It has no way to deal, change an order or move money. Your IG login itself can trade, so keep it private.',
  },
  {
    icon: KeyRound,
    title: 'Your login',
    text: 'It’s kept in the phone’s secure storage, used only after you unlock, and sent only to IG. Disconnect deletes it.',
  },
  {
    icon: Database,
    title: 'Your figures',
    text: 'Positions, covers, plans and rates are in a database on this phone. They’re hidden in the app switcher, but anyone who can open the app can read them.',
  },
  {
    icon: Smartphone,
    title: 'Your phone’s own backup',
    text: 'An iPhone’s backup includes that database, but never your login. An Android backup includes neither.',
  },
  {
    icon: LayoutGrid,
    title: 'Widgets',
    text: 'Home screen widgets show what’s free to trade. Lock screen widgets show distances and a market’s name, never an amount.',
  },
  {
    icon: Bell,
    title: 'Alerts',
    text: 'They’re made on this phone, and can name a market and a distance, never an amount.',
  },
];

export function PrivacyScreen() {
  return (
    <Screen>
      <Stack>
        <Text variant="title">No data is collected</Text>
        <Text tone="muted">The app talks only to IG. It has no server, analytics or adverts.</Text>
      </Stack>
      <View>
        {TOPICS.map((topic) => (
          <IconParagraph key={topic.title} {...topic} />
        ))}
      </View>
      <View>
        <SectionHeader title="About the figures" />
        <Stack>
          <Text variant="small" tone="muted">
            They’re information, not financial advice, and IG’s own figures decide a margin call.
            This app isn’t affiliated with or endorsed by IG.
          </Text>
          <Text variant="small" tone="muted">
            Where IG sends no exchange rate, the app uses a cross rate that it calculates from the
            European Central Bank’s euro reference rates. Those are free of charge at ecb.europa.eu.
          </Text>
        </Stack>
      </View>
    </Screen>
  );
}
