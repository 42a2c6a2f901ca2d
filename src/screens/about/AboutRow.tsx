import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';

export function AboutRow(): ReactElement {
  return (
    <Row icon={Info} title="About Overtop" subtitle="Version and credits" onPress={() => router.navigate('/about')} />
  );
}
