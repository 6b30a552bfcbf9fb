import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { tabColors } from '@/constants/colors';

export function PillHelpBanner(): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      icon="lifebuoy"
      color={tabColors.journal}
      title="When the pill may not work"
      message="Vomiting, diarrhea, a first pack and other medicines"
      onPress={() => navigation.navigate('PillHelp')}
    />
  );
}
