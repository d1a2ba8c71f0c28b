import { useRouter } from 'expo-router';
import { Scanner } from '@/components/scanner/Scanner';
import { toBoxParams } from '@/hooks/useBoxParams';
import { useGoBack } from '@/hooks/useGoBack';

export default function ScannerRoute() {
  const router = useRouter();
  const goBack = useGoBack();

  return (
    <Scanner
      onFound={({ aic }, box) =>
        router.replace({ pathname: '/medicine/[aic]', params: { aic, ...toBoxParams(box) } })
      }
      onClose={goBack}
    />
  );
}
