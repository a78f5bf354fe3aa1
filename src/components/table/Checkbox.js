import { COLORS } from '../../constants/theme.js';
import IconButton from '../ui/IconButton.js';

const ICONS = {
  true: 'checkbox',
  false: 'square-outline',
  mixed: 'remove-circle',
};

/** `checked` is true, false or "mixed". */
export default function Checkbox({ checked, ...props }) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={ICONS[checked]}
      color={checked ? COLORS.action : COLORS.caption}
      {...props}
    />
  );
}
