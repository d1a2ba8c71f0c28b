import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { atcName } from '@/services/atcWording';
import type { AtcNode } from '@/services/catalogue/atcTree';
import { UNCLASSIFIED } from '@/utils/atcCode';
import { CodeTile } from './CodeTile';

interface AtcRowProps {
  node: AtcNode;
}

export function AtcRow({ node }: AtcRowProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Row
      leading={<CodeTile code={node.code === UNCLASSIFIED ? '–' : node.code} />}
      title={atcName(node, t)}
      subtitle={t('browse.packs', { count: node.packCount })}
      onPress={() => router.push(`/atc/${node.code}`)}
    />
  );
}
