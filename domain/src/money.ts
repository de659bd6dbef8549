/** `123456` cents is `¥1,234.56`. */
export function formatYuan(cents: number): string {
  const yuan = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  return `¥${yuan}.${String(cents % 100).padStart(2, '0')}`;
}
