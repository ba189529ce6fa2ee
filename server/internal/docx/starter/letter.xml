<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">
  <w:body>
    <w:p><w:pPr><w:pStyle w:val="Recipient"/></w:pPr><w:r><w:t>{{recipientBlock}}</w:t></w:r></w:p>
    <w:p><w:r><w:t>{{today}}</w:t></w:r></w:p>
    <w:p><w:r><w:t>Dear {{fullName|Sir or Madam}},</w:t></w:r></w:p>
    <w:p><w:r><w:t>Thank you for your interest in {{workspace}}. We would be glad to meet you and hear what {{organization|your organization}} is working on.</w:t></w:r></w:p>
    <w:p><w:r><w:t>You can reach me at {{senderEmail}} with any question.</w:t></w:r></w:p>
    <w:p><w:pPr><w:pStyle w:val="Closing"/></w:pPr><w:r><w:t>Kind regards,</w:t></w:r></w:p>
    <w:p><w:r><w:t>{{senderName}}</w:t><w:br/><w:t>{{senderEmail}}</w:t></w:r></w:p>
    <w:sectPr>
      <w:headerReference w:type="default" r:id="rId2"/>
      <w:pgSz w:w="11906" w:h="16838"/>
      <w:pgMar w:top="1418" w:right="1418" w:bottom="1418" w:left="1418" w:header="850" w:footer="708" w:gutter="0"/>
    </w:sectPr>
  </w:body>
</w:document>
