{#- Outline icons on a 24-unit grid, for the `icon` macro. -#}
<svg hidden>
  <symbol id="icon-arrow-left" viewBox="0 0 24 24"><path d="M20 12H4m7-7-7 7 7 7"/></symbol>
  <symbol id="icon-ban" viewBox="0 0 24 24"><path d="M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m2.7-6.3 12.6 12.6"/></symbol>
  <symbol id="icon-calendar" viewBox="0 0 24 24"><path d="M6 5h12a2.5 2.5 0 0 1 2.5 2.5v11A2.5 2.5 0 0 1 18 21H6a2.5 2.5 0 0 1-2.5-2.5v-11A2.5 2.5 0 0 1 6 5Zm2-2v4m8-4v4M3.5 10.5h17M8 14.5h.01m4 0h.01m4 0h.01M8 17.5h.01m4 0h.01"/></symbol>
  <symbol id="icon-check" viewBox="0 0 24 24"><path d="m5 13 5 5.5L19 6"/></symbol>
  <symbol id="icon-chevron-down" viewBox="0 0 24 24"><path d="m6 9 6 6 6-6"/></symbol>
  <symbol id="icon-chevron-right" viewBox="0 0 24 24"><path d="m9 5 7 7-7 7"/></symbol>
  <symbol id="icon-clock" viewBox="0 0 24 24"><path d="M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m9-5v5l3.5 2"/></symbol>
  <symbol id="icon-close" viewBox="0 0 24 24"><path d="m6 6 12 12M6 18 18 6"/></symbol>
  <symbol id="icon-document" viewBox="0 0 24 24"><path d="M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9Zm0 0v4a2 2 0 0 0 2 2h4M9 13.5h6M9 17h4"/></symbol>
  <symbol id="icon-download" viewBox="0 0 24 24"><path d="M13 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V9Zm0 0v4a2 2 0 0 0 2 2h4m-7 3v6m-2.5-2.5L12 18l2.5-2.5"/></symbol>
  <symbol id="icon-hourglass" viewBox="0 0 24 24"><path d="M6 3h12M6 21h12M7.5 3v3.5L12 12l4.5-5.5V3m-9 18v-3.5L12 12l4.5 5.5V21"/></symbol>
  <symbol id="icon-info" viewBox="0 0 24 24"><path d="M3 12a9 9 0 1 0 18 0 9 9 0 0 0-18 0m9-1v5.5m0-9h.01"/></symbol>
  <symbol id="icon-lock" viewBox="0 0 24 24"><path d="M7 10.5h10a2 2 0 0 1 2 2V19a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-6.5a2 2 0 0 1 2-2Zm1 0V7a4 4 0 0 1 8 0v3.5m-4 4.2v2.1"/></symbol>
  <symbol id="icon-map-pin" viewBox="0 0 24 24"><path d="M12 21.5C7.5 17.5 5 14 5 10a7 7 0 0 1 14 0c0 4-2.5 7.5-7 11.5ZM9.5 10a2.5 2.5 0 1 0 5 0 2.5 2.5 0 0 0-5 0"/></symbol>
  <symbol id="icon-offline" viewBox="0 0 24 24"><path d="m4 4 16 16M2.5 9.5A14 14 0 0 1 6.5 6.7M11 5.5a14 14 0 0 1 10.5 4M5.8 13a9 9 0 0 1 4.4-2.4m5.3.6a9 9 0 0 1 2.7 1.8M9 16.3a4.5 4.5 0 0 1 6 0m-3 3.2h.01"/></symbol>
  <symbol id="icon-pencil" viewBox="0 0 24 24"><path d="m3.5 20.5 1-4.5L16.5 4a2.47 2.47 0 0 1 3.5 3.5l-12 12ZM14.5 6 18 9.5"/></symbol>
  <symbol id="icon-printer" viewBox="0 0 24 24"><path d="M7 8V3h10v5M7 17H5a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2h-2M7 13.5h10V21H7Z"/></symbol>
  <symbol id="icon-search" viewBox="0 0 24 24"><path d="M3.5 10.5a7 7 0 1 0 14 0 7 7 0 0 0-14 0m12 5 5 5"/></symbol>
  <symbol id="icon-user-plus" viewBox="0 0 24 24"><path d="M6 7.5a4 4 0 1 0 8 0 4 4 0 0 0-8 0M3 20.5c0-4 3-6 7-6s7 2 7 6ZM19.5 8v6m-3-3h6"/></symbol>
  <symbol id="icon-warning" viewBox="0 0 24 24"><path d="M10.3 4.5a2 2 0 0 1 3.4 0l7.5 13a2 2 0 0 1-1.7 3h-15a2 2 0 0 1-1.7-3ZM12 9.5V14m0 3h.01"/></symbol>
  <symbol id="icon-zoom" viewBox="0 0 24 24"><path d="M3.5 10.5a7 7 0 1 0 14 0 7 7 0 0 0-14 0m12 5 5 5m-13-10h6m-3-3v6"/></symbol>
  <symbol id="icon-copy" viewBox="0 0 24 24"><path d="M10.5 8.5h8a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2h-8a2 2 0 0 1-2-2v-8a2 2 0 0 1 2-2Zm5 0v-3a2 2 0 0 0-2-2h-8a2 2 0 0 0-2 2v8a2 2 0 0 0 2 2h3"/></symbol>
  <symbol id="icon-refresh" viewBox="0 0 24 24"><path d="M20 12a8 8 0 1 1-2.3-5.7L20 8.5M20 4v4.5h-4.5"/></symbol>
  <symbol id="icon-sign-out" viewBox="0 0 24 24"><path d="M14 8V5.5a2 2 0 0 0-2-2H6a2 2 0 0 0-2 2v13a2 2 0 0 0 2 2h6a2 2 0 0 0 2-2V16m-4-4h11m-3-3 3 3-3 3"/></symbol>
  <symbol id="icon-trash" viewBox="0 0 24 24"><path d="M4 6.5h16m-11 0v-3h6v3m-9 0 1 14h10l1-14m-8 4v6m4-6v6"/></symbol>
  <symbol id="icon-user" viewBox="0 0 24 24"><path d="M8 7.5a4 4 0 1 0 8 0 4 4 0 0 0-8 0M5 20.5c0-4 3-6 7-6s7 2 7 6Z"/></symbol>
</svg>
