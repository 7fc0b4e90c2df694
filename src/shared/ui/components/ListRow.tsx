import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { colors } from '../theme';
import { AppText, Caption } from './AppText';
import { IconTile } from './IconTile';
import { FillColumn, Row } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface LinkRowProps extends Omit<ListRowProps, 'leading'> {
  icon?: LucideIcon;
  onPress(): void;
}

export function ListRow({ title, detail, leading, trailing }: ListRowProps): ReactNode {
  return (
    <Row>
      {leading}
      <FillColumn>
        <AppText variant="cardTitle">{title}</AppText>
        {detail !== undefined && <Caption>{detail}</Caption>}
      </FillColumn>
      {trailing}
    </Row>
  );
}

export function LinkRow({ icon, trailing, onPress, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <ListRow
        {...rowProps}
        leading={icon && <IconTile icon={icon} />}
        trailing={
          <Row gap="xs">
            {trailing}
            <ChevronRight size={20} color={colors.grey} />
          </Row>
        }
      />
    </Touchable>
  );
}
