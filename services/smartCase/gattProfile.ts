// docs/smart-case.md defines this profile.

export const CASE_SERVICE_UUID = '7b1e0001-5c3a-4f0e-9d62-8a41c6f3b2d7';
export const LOG_CHARACTERISTIC_UUID = '7b1e0002-5c3a-4f0e-9d62-8a41c6f3b2d7';
export const COMMAND_CHARACTERISTIC_UUID = '7b1e0003-5c3a-4f0e-9d62-8a41c6f3b2d7';
export const OPENED_CHARACTERISTIC_UUID = '7b1e0004-5c3a-4f0e-9d62-8a41c6f3b2d7';
