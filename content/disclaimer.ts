export const disclaimer =
  'Middlewater is a self-help app. It supports professional care, and does not replace therapy or medical treatment. In an emergency, call your emergency number or a suicide and crisis lifeline.';
