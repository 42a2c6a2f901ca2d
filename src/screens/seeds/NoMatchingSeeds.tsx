import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';

export function NoMatchingSeeds(): ReactElement {
  return <Row icon={SearchX} title="No seed matches" subtitle="Try a weight, a grower, a source or a year." />;
}
