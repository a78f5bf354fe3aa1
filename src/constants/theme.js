export const COLORS = {
  page: '#F2F6FF',
  surface: '#FFFFFF',
  action: '#2563EB',
  brand: '#1E40AF',
  brandLight: '#3B82F6',
  title: '#111827',
  body: '#1F2937',
  detail: '#4B5563',
  caption: '#6B7280',
  sectionTitle: '#1E3A8A',
  onBrand: '#FFFFFF',
  onBrandFill: 'rgba(255, 255, 255, 0.15)',
  border: '#E5E7EB',
  inputBorder: '#D1D5DB',
  fill: '#F3F4F6',
  lightFill: '#F9FAFB',
  mutedIcon: '#9CA3AF',
  danger: '#B91C1C',
  accent: '#F59E0B',
  note: '#FFFBEB',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  viewerBackdrop: '#000000',
};

export const HEADER_GRADIENT = [COLORS.brandLight, COLORS.brand];

export const TONES = {
  blue: { fill: '#DBEAFE', text: '#1D4ED8' },
  green: { fill: '#D1FAE5', text: '#047857' },
  amber: { fill: '#FEF3C7', text: '#92400E' },
  red: { fill: '#FEE2E2', text: '#B91C1C' },
  violet: { fill: '#EDE9FE', text: '#6D28D9' },
  cyan: { fill: '#CFFAFE', text: '#155E75' },
  grey: { fill: '#F3F4F6', text: '#4B5563' },
};

export const TEXT_STYLES = {
  display: { fontSize: 32, fontWeight: '800', color: COLORS.title },
  figure: { fontSize: 28, fontWeight: '900', color: COLORS.brand },
  header: { fontSize: 22, fontWeight: '700', color: COLORS.onBrand },
  heading: { fontSize: 18, fontWeight: '800', color: COLORS.title },
  title: { fontSize: 17, fontWeight: '800', color: COLORS.title },
  section: { fontSize: 17, fontWeight: '700', color: COLORS.sectionTitle },
  strong: { fontSize: 15, fontWeight: '600', color: COLORS.title },
  body: { fontSize: 15, color: COLORS.body },
  label: { fontSize: 14, fontWeight: '600', color: COLORS.body },
  detail: { fontSize: 13, fontWeight: '500', color: COLORS.detail },
  caption: { fontSize: 12, color: COLORS.detail },
  overline: {
    fontSize: 12,
    fontWeight: '600',
    color: COLORS.detail,
    textTransform: 'uppercase',
    letterSpacing: 0.4,
  },
  badge: { fontSize: 11, fontWeight: '700' },
};

export const RADII = { input: 8, control: 12, card: 16, sheet: 20, pill: 999 };
export const SHADOWS = {
  card: '0 2px 8px rgba(30, 64, 175, 0.08)',
  raised: '0 6px 16px rgba(37, 99, 235, 0.35)',
};
export const PAGE_PADDING = 16;
export const GAP = 12;
export const MIN_TARGET_SIZE = 44;
export const WIDE_LAYOUT_WIDTH = 900;
export const DESK_HEADER_HEIGHT = 64;
export const CONTENT_WIDTHS = { normal: 760, wide: 1240, table: 1800 };
