import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';

interface PackTitleProps {
  product: { name: string; pack: string };
}

/** Says which pack a screen is about. */
export function PackTitle({ product }: PackTitleProps) {
  return (
    <View accessible>
      <AppText variant="strong">{product.name}</AppText>
      <AppText variant="small" colour="grey">
        {product.pack}
      </AppText>
    </View>
  );
}
