import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ChartCardProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function ChartCard({ title, subtitle, children }: ChartCardProps): ReactElement {
  return (
    <Card>
      <View>
        <AppText preset="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
