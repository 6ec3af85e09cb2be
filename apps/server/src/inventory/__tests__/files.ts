const file =
  (header: string) =>
  (...rows: string[]) =>
    [header, ...rows].join('\n');

export const template = file('name,set,number,variant,grade_company,grade,qty,price');
