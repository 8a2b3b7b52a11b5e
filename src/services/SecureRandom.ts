export interface SecureRandom {
  generateUuid(): string;
  generateUint32(): number;
}
