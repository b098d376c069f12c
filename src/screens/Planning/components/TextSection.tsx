import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

export function TextSection({ title, text }: { title: string; text: string }) {
  const paragraphs = text.split('\n').filter((line) => line.trim() !== '');
  if (paragraphs.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable>
            {paragraph}
          </Text>
        ))}
      </Card>
    </Section>
  );
}
