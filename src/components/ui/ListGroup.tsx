import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text
      role="heading"
      variant="secondary"
      tone="muted"
      className="mt-2 px-1 text-[12px] font-semibold uppercase tracking-[0.6px]"
    >
      {children}
    </Text>
  );
}

interface ListGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, footer, children }: ListGroupProps): ReactElement {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View
            key={isValidElement(child) ? child.key : index}
            className={index > 0 ? 'border-t border-border' : ''}
          >
            {child}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="secondary" tone="muted" className="px-1">
          {footer}
        </Text>
      )}
    </View>
  );
}
