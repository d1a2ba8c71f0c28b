import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/shell/TabBar';
import { useCabinets } from '@/context/CabinetsContext';

const MAX_BADGE = 99;

export default function TabsLayout() {
  const { t } = useTranslation();
  const count = useCabinets().cabinets.reduce((sum, { soon, expired }) => sum + soon + expired, 0);
  const expiryBadge = count > 0 && {
    tabBarBadge: count > MAX_BADGE ? `${MAX_BADGE}+` : count,
    tabBarAccessibilityLabel: t('cabinets.tabWithCount', { count }),
  };

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={{ title: t('tabs.search') }} />
      <Tabs.Screen name="browse" options={{ title: t('tabs.browse') }} />
      <Tabs.Screen name="favourites" options={{ title: t('tabs.favourites') }} />
      <Tabs.Screen name="cabinets" options={{ title: t('tabs.cabinets'), ...expiryBadge }} />
      <Tabs.Screen name="more" options={{ title: t('tabs.more') }} />
    </Tabs>
  );
}
