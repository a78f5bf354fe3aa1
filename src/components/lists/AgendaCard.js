import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, GAP } from '../../constants/theme.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';

/** A Home card whose children are separated by rules. `link` holds the props of the button beside `title`. */
export default function AgendaCard({ title, link, children }) {
  const rows = Children.toArray(children);
  return (
    <Card
      role="group"
      aria-label={title}
      title={title}
      accessory={
        link && <Button variant="link" style={styles.link} {...link} />
      }
      style={styles.card}
    >
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  link: { flexShrink: 0, marginVertical: -GAP, marginRight: -GAP },
  ruled: { paddingTop: 10, borderTopWidth: 1, borderTopColor: COLORS.fill },
});
