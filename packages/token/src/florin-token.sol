// SPDX-License-Identifier: UNLICENSED
pragma solidity ^0.8.24;

import {Ownable} from "@openzeppelin/contracts/access/Ownable.sol";
import {Ownable2Step} from "@openzeppelin/contracts/access/Ownable2Step.sol";
import {ERC20} from "@openzeppelin/contracts/token/ERC20/ERC20.sol";

/// @notice FLN: one token for each pound in the operator's attested reserve, and never more.
contract FlorinToken is ERC20, Ownable2Step {
    uint256 private constant UNITS_PER_PENNY = 1e6;

    uint256 public reservePence;

    event ReserveAttested(uint256 pence);

    error SupplyExceedsReserve(uint256 supply, uint256 reservePence);

    /// @dev Checked after the call, so it bounds minting and lowering the reserve alike.
    modifier fullyBacked() {
        _;
        if (totalSupply() > reservePence * UNITS_PER_PENNY) {
            revert SupplyExceedsReserve(totalSupply(), reservePence);
        }
    }

    constructor() ERC20("Florin", "FLN") Ownable(msg.sender) {}

    function decimals() public pure override returns (uint8) {
        return 8;
    }

    function attestReserve(uint256 pence) external onlyOwner fullyBacked {
        reservePence = pence;
        emit ReserveAttested(pence);
    }

    function mint(uint256 amount) external onlyOwner fullyBacked {
        _mint(msg.sender, amount);
    }

    /// @notice Burns only the operator's own tokens.
    function burn(uint256 amount) external onlyOwner {
        _burn(msg.sender, amount);
    }
}
