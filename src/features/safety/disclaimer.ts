export const DISCLAIMER =
  'Lovage is a wellness tool. It does not diagnose or treat any condition, and it does not replace medical advice. See a clinician about severe, new or worsening symptoms.';
