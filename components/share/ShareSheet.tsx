import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { LoadState } from '@/components/ui/LoadState';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { SheetScroll } from '@/components/ui/SheetScroll';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCatalogue } from '@/context/CatalogueContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { Catalogue } from '@/services/catalogue/catalogue';
import type { Printout } from '@/services/share/printout';
import { CHANNELS, send, type Channel } from '@/services/share/send';
import { toggled } from '@/utils/collections';

const ICONS: Record<Channel, IconName> = {
  print: 'print',
  pdf: 'file-pdf-o',
  copy: 'clipboard',
  email: 'envelope',
  sms: 'comment',
};

export interface ShareSheetProps<Part extends string> {
  /** What can be switched off. All start on. */
  parts: { key: Part; title: string; preview?: string }[];
  compose: (catalogue: Catalogue, included: Part[]) => Printout | Promise<Printout>;
  onClose: () => void;
}

export function ShareSheet<Part extends string>({
  parts,
  compose,
  onClose,
}: ShareSheetProps<Part>) {
  const { t } = useTranslation();
  const services = useServices();
  const opening = useCatalogue();
  const showToast = useShowToast();
  const [included, setIncluded] = useState(parts.map(({ key }) => key));
  const [sending, setSending] = useState<Channel>();

  async function sendBy(channel: Channel, catalogue: Catalogue) {
    setSending(channel);
    try {
      await send(await compose(catalogue, included), channel, services, t);
      if (channel === 'copy') showToast({ message: t('share.copied') });
    } catch {
      showToast({ message: t(`share.failed.${channel}`) });
    }
    setSending(undefined);
  }

  return (
    <Sheet title={t('share.title')} height={parts.length > 0 ? '75%' : '50%'} onClose={onClose}>
      <SheetScroll>
        {parts.length > 0 && (
          <View>
            <AppText role="heading" variant="label" colour="grey">
              {t('share.include')}
            </AppText>
            {parts.map(({ key, title, preview }) => (
              <SwitchRow
                key={key}
                title={title}
                subtitle={preview}
                subtitleLines={2}
                isOn={included.includes(key)}
                onChange={() => setIncluded(toggled(included, key))}
              />
            ))}
          </View>
        )}
        {opening.status === 'ready' ? (
          <View>
            {CHANNELS.map((channel) => (
              <Row
                key={channel}
                icon={ICONS[channel]}
                title={t(`share.channel.${channel}`)}
                disabled={sending !== undefined}
                trailing={sending === channel ? <ActivityIndicator /> : undefined}
                onPress={() => sendBy(channel, opening.value)}
              />
            ))}
          </View>
        ) : (
          <LoadState load={opening} />
        )}
      </SheetScroll>
    </Sheet>
  );
}
