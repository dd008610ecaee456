/** Model-written samples in the markup that each source puts on the clipboard. */
export const CLIPBOARD_SAMPLES = [
  {
    source: 'Word',
    html: `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><style>p.MsoNormal{margin:0}</style></head>
      <body><!--StartFragment--><h1><span lang=EN-US>Act one<o:p></o:p></span></h1>
      <p class=MsoNormal><span style='font-family:"Calibri";color:black'>A <b>bold</b> and
      <i>quiet</i> film<o:p></o:p></span></p>
      <p class=MsoNormal><o:p>&nbsp;</o:p></p>
      <p class=MsoListParagraphCxSpFirst style='mso-list:l0 level1 lfo1'><![if !supportLists]><span style='font-family:Symbol'><span style='mso-list:Ignore'>·<span>&nbsp;&nbsp; </span></span></span><![endif]>Patio<o:p></o:p></p>
      <p class=MsoListParagraphCxSpLast style='mso-list:l1 level1 lfo2'><![if !supportLists]><span style='mso-list:Ignore'>1.<span>&nbsp; </span></span><![endif]>Waves<o:p></o:p></p>
      <!--EndFragment--></body></html>`,
    expectedHtml:
      '<h2>Act one</h2><p>A <strong>bold</strong> and <em>quiet</em> film</p><ul><li>Patio</li></ul><ol><li>Waves</li></ol>',
  },
  {
    source: 'Google Docs',
    html: `<meta charset="utf-8"><b style="font-weight:normal;" id="docs-internal-guid-1"><p dir="ltr"><span style="color:#000000;font-weight:400;white-space:pre-wrap;">Plain </span><span style="font-weight:700;">bold</span><span style="font-weight:400;"> </span><span style="font-style:italic;text-decoration:line-through;">cut</span> <a href="https://example.com/roma" style="text-decoration:none;"><span style="color:#1155cc;text-decoration:underline;">source</span></a></p><br><ul><li dir="ltr"><p role="presentation"><span>Outer</span></p></li><ul><li><p><span>Inner</span></p></li></ul></ul></b>`,
    expectedHtml:
      '<p>Plain <strong>bold</strong> <em><s>cut</s></em> <a href="https://example.com/roma">source</a></p><ul><li>Outer</li><li>Inner</li></ul>',
  },
  {
    source: 'a web page',
    html: `<article><h4 style="font-weight:700;color:#111">Verdict</h4><script>throw new Error('script ran')</script>
      <blockquote><p>Listen <a href="javascript:void 0">closely</a></p></blockquote>
      <img src="missing.png" onerror="throw new Error('handler ran')"><button>Subscribe</button>
      <table><tr><td>1 &lt; 2</td></tr></table><div style="display:none">Advertisement</div></article>`,
    expectedHtml: '<h3>Verdict</h3><blockquote>Listen closely</blockquote><p>1 &lt; 2</p>',
  },
];
