export const DISCLAIMER =
    'Stanchion is a personal notebook and arithmetic tool. It does not tune suspension, prescribe settings, or judge compatibility or safety. It does not replace manufacturer limits, inspection, service or a qualified technician.';
