import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { CameraViewProps } from '@/services/camera';

export function FakeCameraView(props: CameraViewProps) {
  return <View testID="camera" {...props} />;
}

/** Reports each payload in the same frame, as a camera may. */
export async function scan(...payloads: string[]): Promise<void> {
  const { onScan } = (await screen.findByTestId('camera')).props;
  await act(async () => payloads.forEach((payload) => onScan(payload)));
  await act(() => jest.advanceTimersByTimeAsync(0));
}
