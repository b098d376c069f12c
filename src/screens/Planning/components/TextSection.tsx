import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

export function TextSection({ title, text }: { title: string; text: string }) {
  if (text.trim() === '') return null;

  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text.trim()}</Text>
      </Card>
    </Section>
  );
}
