const UNSAFE = /[&<>"'\u0000-\u0008\u000b\u000c\u000e-\u001f]/g;

const inert = (sign: string): string => (sign < ' ' ? ' ' : `&#${sign.charCodeAt(0)};`);

export const escaped = (text: string): string => text.replace(UNSAFE, inert);
