export { NoteField, noteSchema } from './NoteField';
export * from './scales';
export { SeverityField } from './SeverityField';
export { StoolFormField } from './StoolFormField';
