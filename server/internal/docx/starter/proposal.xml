<?xml version="1.0" encoding="UTF-8" standalone="yes"?>
<w:document xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships">
  <w:body>
    <w:p><w:pPr><w:pStyle w:val="Recipient"/></w:pPr><w:r><w:t>{{recipientBlock}}</w:t></w:r></w:p>
    <w:p><w:r><w:t>{{today}}</w:t></w:r></w:p>
    <w:p><w:pPr><w:pStyle w:val="Subject"/></w:pPr><w:r><w:t>Proposal: {{saleTitle}}</w:t></w:r></w:p>
    <w:p><w:r><w:t>Dear {{fullName|Sir or Madam}},</w:t></w:r></w:p>
    <w:p><w:r><w:t>We are pleased to make {{organization}} the following offer, valid until {{validUntil|further notice}}.</w:t></w:r></w:p>
    <w:tbl>
      <w:tblPr><w:tblW w:w="9070" w:type="dxa"/><w:tblBorders><w:insideH w:val="single" w:sz="4" w:space="0" w:color="E6E1F2"/></w:tblBorders><w:tblLayout w:type="fixed"/><w:tblCellMar><w:left w:w="100" w:type="dxa"/><w:right w:w="100" w:type="dxa"/></w:tblCellMar></w:tblPr>
      <w:tblGrid><w:gridCol w:w="3970"/><w:gridCol w:w="1500"/><w:gridCol w:w="1800"/><w:gridCol w:w="1800"/></w:tblGrid>
      <w:tr><w:trPr><w:tblHeader/></w:trPr>
        <w:tc><w:tcPr><w:tcW w:w="3970" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Cell"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>Description</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1500" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>Quantity</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>Unit price</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>Amount</w:t></w:r></w:p></w:tc>
      </w:tr>
      <w:tr>
        <w:tc><w:tcPr><w:tcW w:w="3970" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Cell"/></w:pPr><w:r><w:t>{{lineDescription}}</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1500" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>{{lineQuantity}}</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>{{lineUnitPrice}}</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>{{lineTotal}}</w:t></w:r></w:p></w:tc>
      </w:tr>
      <w:tr>
        <w:tc><w:tcPr><w:tcW w:w="3970" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Cell"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1500" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>Subtotal</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>{{subtotal}}</w:t></w:r></w:p></w:tc>
      </w:tr>
      <w:tr>
        <w:tc><w:tcPr><w:tcW w:w="3970" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Cell"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1500" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>Tax</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:t>{{taxTotal}}</w:t></w:r></w:p></w:tc>
      </w:tr>
      <w:tr>
        <w:tc><w:tcPr><w:tcW w:w="3970" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Cell"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1500" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>Total</w:t></w:r></w:p></w:tc>
        <w:tc><w:tcPr><w:tcW w:w="1800" w:type="dxa"/><w:shd w:val="clear" w:color="auto" w:fill="EFE9FC"/></w:tcPr><w:p><w:pPr><w:pStyle w:val="Amount"/></w:pPr><w:r><w:rPr><w:b/></w:rPr><w:t>{{total}}</w:t></w:r></w:p></w:tc>
      </w:tr>
    </w:tbl>
    <w:p><w:pPr><w:pStyle w:val="Closing"/></w:pPr><w:r><w:t>Kind regards,</w:t></w:r></w:p>
    <w:p><w:r><w:t>{{senderName}}</w:t><w:br/><w:t>{{senderEmail}}</w:t></w:r></w:p>
    <w:sectPr>
      <w:headerReference w:type="default" r:id="rId2"/>
      <w:pgSz w:w="11906" w:h="16838"/>
      <w:pgMar w:top="1418" w:right="1418" w:bottom="1418" w:left="1418" w:header="850" w:footer="708" w:gutter="0"/>
    </w:sectPr>
  </w:body>
</w:document>
