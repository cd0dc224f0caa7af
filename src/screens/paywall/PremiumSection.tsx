export function PremiumSection() {
  return null;
}
