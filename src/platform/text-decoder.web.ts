// Browsers decode every encoding themselves.
export {};
