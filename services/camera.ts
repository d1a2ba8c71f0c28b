export interface CameraViewProps {
  isTorchOn: boolean;
  /** Called again and again for as long as a code is in view. */
  onScan: (payload: string) => void;
  onFailure: () => void;
}
