import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useAppSelector } from '@/hooks/useStore';
import { selectHasAccess } from '@/store/entitlement/selectors';

interface FeatureRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  routeName: 'Conditions' | 'SmartCase' | 'ImportData';
}

/** A row for a screen that needs a subscription. Without one, it leads to the plan. */
export function FeatureRow({ routeName, ...rowProps }: FeatureRowProps): ReactElement {
  const navigation = useNavigation();
  const hasAccess = useAppSelector(selectHasAccess);

  if (hasAccess) return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName)} />;
  return (
    <ListRow
      title={rowProps.title}
      icon={rowProps.icon}
      subtitle="Needs a subscription"
      accessory={<Icon name="lock-outline" />}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
