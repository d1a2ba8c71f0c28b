import { Image } from 'react-native';
import logo from '@/assets/images/logo.png';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps) {
  return (
    <Image
      aria-hidden
      source={logo}
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
