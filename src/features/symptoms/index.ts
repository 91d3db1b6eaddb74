export { NoteField, noteSchema } from './NoteField';
export * from './scales';
export { StoolFormField } from './StoolFormField';
