export * from './FieldError';
export * from './FormInput';
export * from './Input';
export * from './TextField';
